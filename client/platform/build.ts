import Constants from "expo-constants";
import { readServerAddress } from "@/domain/server-address";

export interface Build {
  /** The server that this build was made for; empty if none was given, or none that is safe. */
  serverUrl: string;
  /** The web app belongs to the server that served it. A phone can be pointed at any. */
  canChangeServer: boolean;
}

export const build: Build = {
  serverUrl:
    readServerAddress(Constants.expoConfig?.extra?.serverUrl ?? "", { allowHttp: __DEV__ }).value ?? "",
  canChangeServer: true,
};
