// Jest resolves this entry to its CommonJS build, in which the worklets plugin misses the gesture
// callbacks. This is the unmodified module that Metro bundles for a phone.
module.exports = require('react-native-gesture-handler/src/components/ReanimatedSwipeable');
