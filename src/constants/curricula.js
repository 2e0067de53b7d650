export const CURRICULUM_NAMES = {
  AA_HL: 'IB AA Higher Level',
  AA_SL: 'IB AA Standard Level',
  BC: 'AP Calculus BC',
};
