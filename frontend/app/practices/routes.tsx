export type PracticeRoutes = { PracticeEditor: { practiceId?: string } };

export const practiceScreens = null;
