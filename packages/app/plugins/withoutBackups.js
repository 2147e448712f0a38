const {
  CodeGenerator,
  withAppDelegate,
  withPlugins
} = require('expo/config-plugins');

const { withAndroidFiles, withApplication } = require('./androidFiles');

const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `<exclude domain="${domain}" path="." />`)
  .join('\n    ');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EVERYTHING}
  </cloud-backup>
  <device-transfer>
    ${EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

// Since Android 12, allowBackup does not stop a transfer to another phone.
const withoutTransfer = config =>
  withAndroidFiles(
    withApplication(config, ({ $ }) => {
      $['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    }),
    { 'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES }
  );

// The folder holds the recordings. AsyncStorage excludes its own.
const withoutDocumentsBackup = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-backups',
      comment: '//'
    }).contents;
    return mod;
  });

module.exports = config =>
  withPlugins(config, [withoutTransfer, withoutDocumentsBackup]);
