export const chart = {
  chart: {
    sog: 'SOG',
    cog: 'COG',
    gps: 'GPS',
    noFix: 'No fix',
    fixAge: '%{age} old',
    recentre: 'Follow boat',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    noBaseView: 'No base map. Charts work as usual.',
    locationOff: 'Location is off, so your boat is not shown.',
    locationSettings: 'Settings',
    measureFromHere: 'Measure from here',
    measureHint: 'Tap the chart to measure to a point',
    measureDone: 'Done',
  },
};
