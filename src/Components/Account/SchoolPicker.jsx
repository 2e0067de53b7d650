import { MAX_SCHOOL_NAME_LENGTH } from '@secantly/domain/rules/accountLimits.js';
import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { ChoiceCard } from '@/Components/Common/ChoiceCard';
import { QueryState } from '@/Components/Common/LoadState';
import { SearchField } from '@/Components/Common/SearchField';
import { Column } from '@/Components/Common/Stack';
import { getCountryName } from '@/constants/countries';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSchoolSearch } from '@/hooks/useSchools';

import { AddSchoolForm } from './AddSchoolForm';

const SEARCH_DELAY_MS = 200;
const MAX_RESULT_COUNT = 6;

/** `value` is the chosen school, or null. It stays in the list whatever is searched. */
export function SchoolPicker({ value, onChange }) {
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const schoolsQuery = useSchoolSearch(useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS));

  /** Clears the choice, so that the form cannot be submitted with it in place of the new school. */
  function startAdding() {
    onChange(null);
    setIsAdding(true);
  }

  function selectAddedSchool(school) {
    onChange(school);
    setIsAdding(false);
  }

  function renderSchools(results) {
    const matches = results.slice(0, MAX_RESULT_COUNT);
    const schools =
      !value || matches.some(({ id }) => id === value.id) ? matches : [value, ...matches];
    if (schools.length === 0)
      return <AppText color="textMuted">No school found. You can add yours.</AppText>;
    return (
      <Column gap="md" role="radiogroup" aria-label="School">
        {schools.map((school) => (
          <ChoiceCard
            key={school.id}
            title={school.name}
            subtitle={getCountryName(school.country)}
            isSelected={school.id === value?.id}
            onPress={() => onChange(school)}
          />
        ))}
      </Column>
    );
  }

  if (isAdding)
    return (
      <AddSchoolForm
        initialName={searchText}
        onAdded={selectAddedSchool}
        onCancel={() => setIsAdding(false)}
      />
    );
  return (
    <Column gap="md">
      <SearchField
        label="Search for your school"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SCHOOL_NAME_LENGTH}
      />
      <QueryState query={schoolsQuery}>{renderSchools}</QueryState>
      <Button label="Add my school" variant="link" icon="add" onPress={startAdding} />
    </Column>
  );
}
