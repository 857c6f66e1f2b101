import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LocationSheet } from '../../components/LocationSheet';
import { SelectField } from '../../components/SelectField';
import { formatLocation } from '../../i18n/format';

/** Picks the `location` and `locationLabel` of the form's row `rowName`. */
export function LocationField({ rowName, horseId }) {
  const { t } = useTranslation();
  const { field: locationField } = useController({ name: `${rowName}.location` });
  const { field: labelField, fieldState } = useController({ name: `${rowName}.locationLabel` });
  const [isOpen, setIsOpen] = useState(false);
  const site = { location: locationField.value, locationLabel: labelField.value };

  const selectSite = ({ location, locationLabel }) => {
    locationField.onChange(location);
    labelField.onChange(locationLabel);
    setIsOpen(false);
  };

  return (
    <>
      <SelectField
        label={t('visitForm.location')}
        value={formatLocation(site)}
        errorMessage={fieldState.error ? t(fieldState.error.message) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <LocationSheet
          horseId={horseId}
          site={site}
          onChange={selectSite}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
