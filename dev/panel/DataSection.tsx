import {type ReactElement, useState, useTransition} from 'react';
import {getTechnicalMessage} from '@/domain/errors/AppError';
import type {SectionProps} from './SectionProps';

export function DataSection({getDeviceWindow}: SectionProps): ReactElement {
  const [isRunning, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runCommand(commandName: 'loadSampleDistrict' | 'eraseData'): void {
    const deviceWindow = getDeviceWindow();
    const controls = deviceWindow?.previewControls;
    if (!controls) {
      setErrorMessage('The app is still starting. Try again in a moment.');
      return;
    }
    setErrorMessage(null);
    startTransition(async () => {
      await controls[commandName]().catch(error => setErrorMessage(getTechnicalMessage(error)));
      deviceWindow.location.reload();
    });
  }

  function confirmErase(): void {
    if (confirm('Erase all projects and settings of this preview?')) {
      runCommand('eraseData');
    }
  }

  return (
    <section>
      <h2>Data</h2>
      <div className="button-row">
        <button
          className="primary"
          disabled={isRunning}
          onClick={() => runCommand('loadSampleDistrict')}
        >
          Load sample district
        </button>
        <button disabled={isRunning} onClick={confirmErase}>
          Erase all
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
