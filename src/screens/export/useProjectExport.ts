import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {markRecordsExported} from '@/database/exportRepository';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import {useLongOperation, type LongOperationControl} from '@/hooks/useLongOperation';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {saveArchive, shareArchive} from '@/services/projectExport/deliverArchive';
import {exportProject} from '@/services/projectExport/exportProject';
import type {ExportOptions} from '@/types/projectExport';

type Destination = 'shareSheet' | 'pickedLocation';

interface ProjectExportControl {
  startExport: (destination: Destination) => void;
  /** True from the start of an export to its end, except while the user answers a question. */
  isBusy: boolean;
  operation: LongOperationControl;
}

export function useProjectExport(projectId: string, options: ExportOptions): ProjectExportControl {
  const {t} = useTranslation();
  const context = useServices();
  const overlay = useOverlay();
  const operation = useLongOperation();
  const invalidateProject = useInvalidateProject();
  const [isConfirming, setIsConfirming] = useState(false);

  /** The share sheet does not report success, so only the user knows whether the file left. */
  async function shareAndConfirm(archivePath: string): Promise<boolean> {
    await shareArchive(context.platform, archivePath);
    setIsConfirming(true);
    const isSent = await overlay.requestConfirmation({
      title: t('export.sentTitle'),
      message: t('export.sentMessage'),
      confirmLabel: t('export.sentYes'),
      cancelLabel: t('export.sentNo'),
    });
    setIsConfirming(false);
    return isSent;
  }

  const {mutate, isPending} = useMutation({
    mutationFn: async (destination: Destination) => {
      const {archivePath, recordCount} = await operation.run(control =>
        exportProject(context, projectId, options, control),
      );
      const isDelivered =
        destination === 'shareSheet'
          ? await shareAndConfirm(archivePath)
          : await saveArchive(context.platform, archivePath);
      if (isDelivered) {
        await markRecordsExported(context.database, projectId, options);
        overlay.showToast({
          message:
            recordCount > 0
              ? t('export.exported', {count: recordCount})
              : t('export.projectExported'),
        });
        await invalidateProject(projectId);
      }
    },
  });
  return {startExport: mutate, isBusy: isPending && !isConfirming, operation};
}
