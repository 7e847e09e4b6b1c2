export type SharingRoutes = { JoinCalendar: { code?: string } };

export const sharingScreens = null;
