import "./src/i18n/intl-polyfills";
import "expo-router/entry";
