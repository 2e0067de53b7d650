import { MAX_SCHOOL_NAME_LENGTH } from '@secantly/domain/rules/accountLimits.js';
import { getLocales } from 'expo-localization';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { FormField } from '@/Components/Common/FormField';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Column, Row } from '@/Components/Common/Stack';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { getCountryName, searchCountries } from '@/constants/countries';
import { useAddSchool } from '@/hooks/useSchools';
import { requireText, setRequestError } from '@/utils/formRules';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the country that `text` names exactly, or the only one that it matches. */
function findCountry(text) {
  const codes = searchCountries(text);
  const isExact = (code) =>
    [code, getCountryName(code).toUpperCase()].includes(text.trim().toUpperCase());
  return codes.find(isExact) ?? (codes.length === 1 ? codes[0] : undefined);
}

export function AddSchoolForm({ initialName, onAdded, onCancel }) {
  const addSchool = useAddSchool();
  const form = useForm({
    defaultValues: { name: initialName, country: getCountryName(getLocales()[0].regionCode ?? '') },
  });
  const countryText = useWatch({ control: form.control, name: 'country' });
  const suggestions =
    countryText.trim() === ''
      ? []
      : searchCountries(countryText)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(getCountryName)
          .filter((name) => name !== countryText);

  const submitForm = form.handleSubmit(({ name, country }) =>
    addSchool.mutate(
      { name, country: findCountry(country) },
      { onSuccess: onAdded, onError: (error) => setRequestError(form, error) },
    ),
  );

  return (
    <Column gap="md">
      <FormField
        form={form}
        name="name"
        label="School name"
        icon="business-outline"
        rules={requireText('Enter your school’s name.')}
        maxLength={MAX_SCHOOL_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('country')}
      />
      <FormField
        form={form}
        name="country"
        label="Country"
        icon="earth-outline"
        rules={{
          validate: (text) =>
            Boolean(findCountry(text)) || 'Type your country’s name in English, then pick it.',
        }}
        autoComplete="country"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {suggestions.length > 0 && (
        <Row gap="sm" wraps style={styles.suggestions}>
          {suggestions.map((name) => (
            <PressableArea
              key={name}
              style={styles.suggestion}
              onPress={() => form.setValue('country', name, { shouldValidate: true })}
            >
              <Badge tone="primary" label={name} />
            </PressableArea>
          ))}
        </Row>
      )}
      <SubmitButton
        form={form}
        label="Add school"
        variant="secondary"
        isLoading={addSchool.isPending}
        onPress={submitForm}
      />
      <Button label="Back to search" variant="link" onPress={onCancel} />
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0 },
  suggestion: { flexShrink: 1 },
});
