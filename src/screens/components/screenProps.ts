import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The routes are declared in src/navigation/routes.ts. */
export type Routes = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
