import { useRef, useState } from "react";
import { ApiError } from "@/services/api/http";

export interface Task<Input> {
  run: (input: Input) => Promise<void>;
  isRunning: boolean;
  /** The server's code, `no_connection`, or `device` when the phone itself failed. */
  problem: string | undefined;
}

/** Work that the driver waits for. A second tap while it runs does nothing. */
export function useTask<Input = void>(work: (input: Input) => Promise<void>): Task<Input> {
  const [state, setState] = useState<Omit<Task<Input>, "run">>({
    isRunning: false,
    problem: undefined,
  });
  const isTaken = useRef(false);
  const run = async (input: Input): Promise<void> => {
    if (isTaken.current) return;
    isTaken.current = true;
    setState({ isRunning: true, problem: undefined });
    const problem = await work(input).then(
      () => undefined,
      (error: unknown) => (error instanceof ApiError ? error.code : "device"),
    );
    isTaken.current = false;
    setState({ isRunning: false, problem });
  };
  return { ...state, run };
}
