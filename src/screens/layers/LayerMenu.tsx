import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/common/IconButton';
import {ActionSheet, type SheetAction} from '@/components/overlay/ActionSheet';
import {NamingSheet} from '@/components/overlay/NamingSheet';
import {MAX_LAYER_NAME_LENGTH} from '@/constants/limits';
import type {Layer} from '@/types/layer';
import {LayerColorSheet} from './LayerColorSheet';
import type {LayerActions} from './useLayerActions';

interface LayerMenuProps {
  layer: Layer;
  actions: LayerActions;
}

export function LayerMenu({layer, actions}: LayerMenuProps): ReactElement {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'color' | 'name' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const colorAction: SheetAction = {
    label: t('layers.changeColor'),
    icon: 'palette-outline',
    onPress: () => setOpenSheet('color'),
  };
  const menuActions: SheetAction[] = [
    {
      label: t('layers.zoomTo'),
      icon: 'fit-to-screen-outline',
      onPress: () => actions.zoomToLayer(layer),
    },
    ...(layer.kind === 'vector' ? [colorAction] : []),
    {label: t('common.rename'), icon: 'pencil-outline', onPress: () => setOpenSheet('name')},
    {
      label: t('layers.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => actions.requestRemoval(layer),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('layers.options', {name: layer.name})}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={layer.name} actions={menuActions} onClose={closeSheet} />
      )}
      {openSheet === 'color' && layer.kind === 'vector' && (
        <LayerColorSheet
          color={layer.color}
          onChoose={color => actions.setAppearance(layer, {color})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && (
        <NamingSheet
          title={t('layers.renameTitle')}
          label={t('layers.name')}
          initialName={layer.name}
          maxLength={MAX_LAYER_NAME_LENGTH}
          onSubmit={name => actions.renameLayer(layer, name)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
