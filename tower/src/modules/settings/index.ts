export { useSettingNames } from './hooks/setting-names.hook';
export { settingFieldText } from './setting-field.locales';
export { lazySettingsLayout } from './settings-layout';
