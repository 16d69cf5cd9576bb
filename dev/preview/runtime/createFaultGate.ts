export type CallFault = 'none' | 'hang' | 'fail';

export type FaultGate = ReturnType<typeof createFaultGate>;

/**
 * Applies the fault chosen in the panel to the calls of an adapter. A hanging call
 * continues under the next fault that is chosen. A relaunch clears the fault.
 */
export function createFaultGate(errorMessage: string, callCountBeforeHang = 0) {
  let fault: CallFault = 'none';
  let callCount = 0;
  const hangingCalls: (() => void)[] = [];

  return {
    callCountBeforeHang,
    async runCall<Result>(call: () => Promise<Result>): Promise<Result> {
      callCount += 1;
      if (fault === 'hang' && callCount > callCountBeforeHang) {
        await new Promise<void>(resolve => hangingCalls.push(resolve));
      }
      if (fault === 'fail') {
        throw new Error(errorMessage);
      }
      return call();
    },
    setFault: (nextFault: CallFault) => {
      fault = nextFault;
      callCount = 0;
      hangingCalls.splice(0).forEach(resume => resume());
    },
  };
}
