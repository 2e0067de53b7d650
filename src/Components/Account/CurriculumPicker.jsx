import { ChoiceCard } from '@/Components/Common/ChoiceCard';
import { Column } from '@/Components/Common/Stack';
import { CURRICULUM_NAMES } from '@/constants/curricula';

const DESCRIPTIONS = {
  AA_HL: 'Analysis & Approaches, with all of Standard Level',
  AA_SL: 'Analysis & Approaches',
  BC: 'Integration and its applications',
};

export function CurriculumPicker({ value, onChange }) {
  return (
    <Column gap="md" role="radiogroup" aria-label="Course">
      {Object.entries(CURRICULUM_NAMES).map(([curriculum, name]) => (
        <ChoiceCard
          key={curriculum}
          title={name}
          subtitle={DESCRIPTIONS[curriculum]}
          isSelected={curriculum === value}
          onPress={() => onChange(curriculum)}
        />
      ))}
    </Column>
  );
}
