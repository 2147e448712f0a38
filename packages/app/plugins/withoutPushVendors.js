const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const { withApplication } = require('./androidFiles');

const FIREBASE_PARTS = {
  provider: 'com.google.firebase.provider.FirebaseInitProvider',
  receiver: 'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  service: 'expo.modules.notifications.service.ExpoFirebaseMessagingService'
};

const withoutFirebase = config =>
  withApplication(config, application => {
    for (const [kind, name] of Object.entries(FIREBASE_PARTS)) {
      application[kind] = [
        ...(application[kind] ?? []).filter(
          ({ $ }) => $['android:name'] !== name
        ),
        { $: { 'android:name': name, 'tools:node': 'remove' } }
      ];
    }
  });

const withoutApplePush = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-notifications sets both up, though we show only local alerts. */
module.exports = config =>
  withPlugins(config, [withoutFirebase, withoutApplePush]);
