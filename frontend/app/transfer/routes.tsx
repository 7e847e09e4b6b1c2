export type TransferRoutes = { Import: undefined; Backup: undefined };

export const transferScreens = null;
