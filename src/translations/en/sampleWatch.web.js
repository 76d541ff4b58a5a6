export default {
  pair: 'Sample watch',
  hint: 'A stand-in for trying sync in a browser. A reload empties it.',
  actions: {
    'screen-break': '1-min screen break',
    'wind-down': '3-min wind-down',
  },
  left: '{{time}} left on the sample watch',
  end: 'End on the watch',
  feeling: 'How do you feel now?',
  skip: 'No feeling',
  paused: 'The watch shows that today’s plan is paused.',
  held: 'Held on the sample watch: breaks {{breaks}}, feelings {{feelings}}',
};
