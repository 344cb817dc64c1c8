/**
 * Codegen derives the Kotlin and Objective-C interfaces from these annotations.
 * @flow
 */
import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type ToolProgress = {runId: number, outputTimeMs: number};

export interface Spec extends TurboModule {
  getDataDirectory(): string;
  getProcessorCount(): number;
  runTool(
    runId: number,
    tool: string,
    args: Array<string>,
  ): Promise<{exitCode: number, log: string}>;
  cancelTool(runId: number): void;
  readBytes(path: string, position: number, length: number): Promise<string>;
  writeBytes(path: string, position: number, base64: string): Promise<void>;
  locateModel(fileName: string): Promise<string>;
  +onToolProgress: CodegenTypes.EventEmitter<ToolProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UnsungEngine');
