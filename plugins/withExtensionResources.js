const { copyFileSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');

const { default: plist } = require('@expo/plist');
const { withXcodeProject } = require('expo/config-plugins');

const TARGET = 'ExpoWidgetsTarget';
const CATALOGUE = 'Localizable.xcstrings';

/** Android's widget strings as a string catalogue. SwiftUI looks a text up by its English. */
function catalogue(locales, projectRoot) {
  const stringsOf = (language) => require(join(projectRoot, locales[language])).android;
  const entry = (name) => ({
    extractionState: 'manual',
    localizations: Object.fromEntries(
      Object.keys(locales).map((language) => [
        language,
        { stringUnit: { state: 'translated', value: stringsOf(language)[name] } },
      ]),
    ),
  });
  const entries = Object.entries(stringsOf('en')).map(([name, text]) => [text, entry(name)]);
  return { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' };
}

function addResources(project, files) {
  const [target, { buildPhases }] = Object.entries(project.pbxNativeTargetSection()).find(
    ([, { name }]) => name === TARGET,
  );
  if (!buildPhases.some(({ comment }) => comment === 'Resources')) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
  }

  const group = project.findPBXGroupKey({ name: TARGET });
  for (const [name, lastKnownFileType] of files) {
    const file = project.addFile(name, group, { lastKnownFileType });
    // An earlier prebuild has added it.
    if (!file) continue;
    Object.assign(file, { target, uuid: project.generateUuid(), group: 'Resources' });
    project.addToPbxBuildFileSection(file);
    project.addToPbxResourcesBuildPhase(file);
  }
}

/** Gives the iOS widget extension fonts and translations, which expo-widgets cannot. List it first. */
module.exports = (config, { fonts }) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectRoot } = mod.modRequest;
    const inExtension = (name) => join(platformProjectRoot, TARGET, name);

    const UIAppFonts = fonts.map((font) => basename(font));
    fonts.forEach((font) => copyFileSync(font, inExtension(basename(font))));
    const info = plist.parse(readFileSync(inExtension('Info.plist'), 'utf8'));
    writeFileSync(inExtension('Info.plist'), plist.build({ ...info, UIAppFonts }));

    const translations = catalogue(config.locales, projectRoot);
    writeFileSync(inExtension(CATALOGUE), JSON.stringify(translations, null, 2));
    Object.keys(config.locales).forEach((language) => mod.modResults.addKnownRegion(language));

    addResources(mod.modResults, [
      [CATALOGUE, 'text.json.xcstrings'],
      ...UIAppFonts.map((name) => [name, 'file']),
    ]);
    return mod;
  });
