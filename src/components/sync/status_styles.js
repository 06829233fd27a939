const createStyle = (icon, color = 'accent') => ({icon, color});

/** The icon and theme color of each value of `store.sync.status`. */
export const STATUS_STYLES = {
  synced: createStyle('cloud-check', 'success'),
  syncing: createStyle('refresh-cw'),
  waiting: createStyle('cloud-upload'),
  offline: createStyle('wifi-off'),
  busy: createStyle('hourglass'),
  failed: createStyle('cloud-alert', 'danger'),
  cloudFull: createStyle('cloud-alert', 'danger'),
  storageFull: createStyle('cloud-alert', 'danger'),
  unavailable: createStyle('cloud-off'),
  accountSwitched: createStyle('cloud-alert', 'danger'),
  zoneDeleted: createStyle('cloud-alert', 'danger'),
  newerSchema: createStyle('cloud-alert', 'danger'),
};
