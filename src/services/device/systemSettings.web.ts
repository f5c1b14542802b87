export const showPermissionSettings: (() => Promise<void>) | null = null;
