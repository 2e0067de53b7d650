import { ChoiceCard } from '@/Components/Common/ChoiceCard';
import { Column } from '@/Components/Common/Stack';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { formatCount } from '@/utils/formatText';

export function ClassChoices({ classes, value, onChange }) {
  return (
    <Column gap="sm" role="radiogroup" aria-label="Class">
      {classes.map(({ id, name, curriculum, studentCount }) => (
        <ChoiceCard
          key={id}
          title={name}
          subtitle={`${CURRICULUM_NAMES[curriculum]} · ${formatCount(studentCount, 'student')}`}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Column>
  );
}
