/** Like the system's prompt, `requestPermission` asks only while the status is undetermined. */
export function createFakePermission() {
  let status = 'undetermined';
  let answer = 'granted';

  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = answer;
      return status;
    },
    setPermissionStatus(nextStatus) {
      status = nextStatus;
    },
    setPermissionAnswer(nextAnswer) {
      answer = nextAnswer;
    },
  };
}
