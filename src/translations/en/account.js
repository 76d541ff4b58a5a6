export default {
  prompt: 'Sign in for Ask AI',
  why: 'Nothing else in the app needs it.',
  email: 'Email',
  accessCode: 'Access code',
  accessCodeHint: 'Whoever runs the server issues it.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signedIn: 'Signed in',
  untilClosed: 'Ask AI is available until you close the app.',
  noServer:
    'This build of the app has no server address, so Ask AI is not available. Everything else works.',
  notHttps:
    'This build’s server address does not use HTTPS, so Ask AI is switched off. Everything else works.',
  failure: {
    email: 'Enter an address with an @ in it.',
    accessCode: 'Enter the code that you were given.',
    offline: "You're offline.",
    refused: 'That email and code were not accepted. Check both and try again.',
    limit: 'Too many failed tries. Wait 15 minutes, then try again.',
    timeout: 'The server did not answer in time. Please try again.',
    unreachable: 'The server could not be reached. Please try again later.',
    unusable:
      'The server gave no usable answer. On public Wi-Fi, check whether the network wants you to log in first.',
  },
};
