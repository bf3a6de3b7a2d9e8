import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Course, Position } from '../../domain/records/circuit';
import type { Note } from '../../domain/records/session';
import type { Machine } from '../services/garage/serviceItems';
import type { ChannelInfo } from '../telemetry/channels';

export type EngineTab = 'details' | 'service' | 'files';
export type KartTab = EngineTab | 'setups';

export type TabRoutes = {
  Home: undefined;
  Sessions: undefined;
  Garage: undefined;
  Circuits: undefined;
  Team: undefined;
  Settings: undefined;
};

/** Every screen and what it takes. A form without its record's id adds a new record. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;

  SignIn: undefined;
  SignUp: { email: string };
  RequestReset: { email: string };
  ConfirmReset: { email: string };
  TeamPicker: undefined;
  CreateTeam: undefined;
  JoinTeam: { inviteCode?: string };
  ChangePassword: undefined;
  DeleteAccount: undefined;

  Loggers: undefined;
  LoggerSetup: undefined;
  Import: { loggerId: string };
  /** `jobIds` are the files that have just been picked or opened. */
  ImportFiles: { jobIds: string[] };
  AssignRun: { jobId: string };
  CorrectSession: { sessionId: string };

  Session: { sessionId: string };
  ConditionsForm: { sessionId: string };
  /** It takes the note itself, so that typed text outlives a team-mate's deleting it. */
  NoteForm: { sessionId: string; note?: Note };

  Analysis: { lapIds: string[]; referenceLapId?: string; corner?: number };
  RecordingMap: { sessionId: string };
  ViewEditor: { viewId?: string; channels: ChannelInfo[] };

  Kart: { vehicleId: string; tab?: KartTab };
  KartForm: { vehicleId?: string };
  Engine: { engineId: string; tab?: EngineTab };
  EngineForm: { engineId?: string };
  Equipment: { equipmentId: string };
  EquipmentForm: { equipmentId?: string; newTyreSetId?: string };
  Setup: { setupId: string };
  /** It copies the current version, unless another is named. */
  SetupForm: { vehicleId: string; fromSetupId?: string };
  ServiceRecord: { recordId: string };
  NewServiceRecord: Machine;
  EditServiceRecord: { recordId: string };

  Country: { countryCode: string | null };
  Region: { countryCode: string | null; region: string };
  NearMe: undefined;
  /** Without a layout, it opens on the one driven last. */
  Circuit: { circuitId: string; layoutId?: string | null };
  /** Once saved it goes back, or with `opensPage` on to the new circuit. */
  NewCircuit: { circuitId: string; course?: Course; centre?: Position; opensPage?: boolean };
  EditCircuit: { circuitId: string };
  /** Without a layout, it starts one from the listed outline. */
  LayoutForm: { circuitId: string; layoutId?: string };

  Driver: { driverId: string };
  DriverForm: { driverId?: string };
  Member: { userId: string };
  RenameTeam: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

// Types every `useNavigation()`.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
