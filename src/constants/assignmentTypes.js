export const ASSIGNMENT_TYPES = {
  homework: { label: 'Homework', icon: 'document-text', tone: 'info' },
  exam: { label: 'Exam', icon: 'timer', tone: 'primary' },
  checkin: { label: 'Check-in', icon: 'sunny', tone: 'success' },
};
