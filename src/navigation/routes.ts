import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {EditorTarget} from '@/types/record';
import type {RecordFilter} from '@/types/recordFilter';

export type RootStackParamList = {
  Projects: undefined;
  Map: {projectId: string};
  Layers: {projectId: string};
  RecordEditor: {projectId: string; target: EditorTarget};
  Records: {projectId: string; filter?: RecordFilter};
  Favourites: undefined;
  Glossary: undefined;
  Summary: {projectId: string};
  Export: {projectId: string};
  /** With a `projectId`, the files are merged into that project. */
  ProjectImport: {projectId?: string};
  Settings: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
