import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The pages from FabricSheet to Worksheet show the design that the Viewer has open. */
export type RouteParameters = {
  Library: undefined;
  ArchiveImport: undefined;
  Viewer: { designId: string };
  FabricSheet: undefined;
  HoopSheet: undefined;
  DesignInfo: undefined;
  Recolor: { threadIndex: number };
  MatchColors: undefined;
  Export: undefined;
  Worksheet: undefined;
  ChartPicker: undefined;
  Settings: undefined;
  DefaultFabric: undefined;
  DefaultHoop: undefined;
  Machine: undefined;
  OwnedHoops: undefined;
  CustomHoop: { hoopId: string } | undefined;
  OwnedThreads: undefined;
  OwnedChartPicker: undefined;
  OwnedChart: { chartId: string };
  About: undefined;
};

export type PageProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RouteParameters {}
  }
}
