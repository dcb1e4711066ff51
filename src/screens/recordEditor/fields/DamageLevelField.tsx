import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedChoice} from '@/components/common/SegmentedChoice';
import {updateDamage} from '@/domain/recordForm/detailEdits';
import {DAMAGE_LEVELS} from '@/types/record';
import {useEditState} from '../editorContext';

/** A tap on the selected level clears it, since most surveys do not assess damage. */
export function DamageLevelField(): ReactElement {
  const {t} = useTranslation();
  const selectedLevel = useEditState(state => state.form.content.damage.damageLevel);
  const updateForm = useEditState(state => state.updateForm);
  return (
    <SegmentedChoice
      label={t('fields.details.damageLevel')}
      options={DAMAGE_LEVELS.map(level => ({
        value: level,
        label: t(`fields.damageLevels.${level}`),
      }))}
      value={selectedLevel}
      onChange={level =>
        updateForm(form =>
          updateDamage(form, {damageLevel: level === selectedLevel ? null : level}),
        )
      }
    />
  );
}
