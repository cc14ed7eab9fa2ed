import { readJson } from './projectFiles';

const packageJson = readJson('package.json');

export const APP_ID = 'app.cungui';
export const APP_NAME: string = readJson('app.json').name;
export const APP_VERSION: string = packageJson.version;
export const CODEGEN_CONFIG = packageJson.codegenConfig;
export const URL_SCHEME = 'cungui';

export const ANDROID_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/cungui`;
export const IOS_DIRECTORY = `ios/${APP_NAME}`;
export const XCODE_PROJECT_DIRECTORY = `ios/${APP_NAME}.xcodeproj`;
