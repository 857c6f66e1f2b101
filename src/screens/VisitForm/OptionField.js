import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';

/** Picks the enum field `name` of the enclosing form. A value reads as `<labelsKey>.<value>`. */
export function OptionField({ name, label, values, labelsKey }) {
  const { t } = useTranslation();
  const { field } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  const selectValue = value => {
    field.onChange(value);
    setIsOpen(false);
  };

  return (
    <>
      <SelectField
        label={label}
        value={t(`${labelsKey}.${field.value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <CardList>
            {values.map(value => (
              <ChoiceRow
                key={value}
                role="radio"
                title={t(`${labelsKey}.${value}`)}
                isChecked={value === field.value}
                onChange={() => selectValue(value)}
              />
            ))}
          </CardList>
        </Sheet>
      ) : null}
    </>
  );
}
