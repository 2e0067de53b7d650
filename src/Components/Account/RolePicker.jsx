import { ChoiceCard } from '@/Components/Common/ChoiceCard';
import { Column } from '@/Components/Common/Stack';

const ROLES = [
  {
    role: 'student',
    icon: 'school',
    tone: 'info',
    title: 'Student',
    subtitle: 'Practise, climb levels and learn from mistakes',
  },
  {
    role: 'teacher',
    icon: 'easel',
    tone: 'success',
    title: 'Teacher',
    subtitle: 'Set work and see misconceptions live',
  },
  {
    role: 'parent',
    icon: 'heart',
    tone: 'danger',
    title: 'Parent',
    subtitle: 'Follow your child’s progress',
  },
];

export function RolePicker({ value, onChange }) {
  return (
    <Column gap="md" role="radiogroup" aria-label="Role">
      {ROLES.map(({ role, ...card }) => (
        <ChoiceCard
          key={role}
          {...card}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Column>
  );
}
