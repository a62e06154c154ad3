export const offline = {
  offline: {
    copyAll: 'Download the charts',
    copying: 'Downloading %{percent}%',
    held: { one: '1 chart file on this phone', other: '%{count} chart files on this phone' },
    failed: 'The charts could not be downloaded: %{cause}',
  },
};
