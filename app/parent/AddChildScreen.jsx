import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { LinkCodeForm } from '@/Components/Parent/LinkCodeForm';

export function AddChildScreen({ navigation }) {
  return (
    <LinkCodeForm
      header={<ScreenHeader title="Add a child" onBack={navigation.goBack} />}
      onLinked={(studentId) => navigation.popTo('ChildOverview', { studentId })}
    />
  );
}
