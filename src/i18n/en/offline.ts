export const offline = {
  offline: {
    asking: 'Looking for charts',
    noHost: 'No chart host found. Try again',
    copyAll: 'Accept and download the charts',
    copying: 'Downloading %{percent}%',
    held: { one: '1 chart file on this phone', other: '%{count} chart files on this phone' },
    failed: 'The charts could not be downloaded: %{cause}',
  },
};
