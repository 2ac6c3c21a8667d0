import Constants from "expo-constants";

export interface Build {
  /** The server that this build was made for; empty if none was given. */
  serverUrl: string;
  /** The web app belongs to the server that served it. A phone can be pointed at any. */
  canChangeServer: boolean;
}

export const build: Build = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl ?? "",
  canChangeServer: true,
};
