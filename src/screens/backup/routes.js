export const BACKUP_ROUTES = [
  {name: 'Backup', getComponent: () => require('./BackupScreen').BackupScreen},
];
