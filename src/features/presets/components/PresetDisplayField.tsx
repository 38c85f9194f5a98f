import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preset } from '../../../shared/types/preset';
import { PresetContentSheet } from './PresetContentSheet';
import { PresetSettingField } from './PresetSettingField';

type DisplayOption = 'blank' | 'current' | 'choose';

interface PresetDisplayFieldProps {
  value: Preset['display'];
  onChange: (value: Preset['display']) => void;
}

export function PresetDisplayField({
  value,
  onChange,
}: PresetDisplayFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasContent = value !== null && value !== 'blank';

  function selectOption(option: DisplayOption | null): void {
    if (option === 'choose') {
      setIsChoosing(true);
    } else if (option !== 'current') {
      onChange(option);
    }
  }

  return (
    <>
      <PresetSettingField<DisplayOption>
        control="display"
        options={[
          { value: 'blank', label: t('display.blank') },
          ...(hasContent
            ? [{ value: 'current' as const, label: value.name }]
            : []),
          { value: 'choose', label: `${t('display.choose')}…` },
        ]}
        value={hasContent ? 'current' : value}
        onChange={selectOption}
      />
      {isChoosing && (
        <PresetContentSheet
          onChoose={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
