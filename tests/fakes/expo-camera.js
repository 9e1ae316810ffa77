/** `answer` is what the user says when asked; once given, it is the `status` for good. */
export const cameraPermission = { status: 'undetermined', answer: 'granted' };

beforeEach(() => {
  Object.assign(cameraPermission, { status: 'undetermined', answer: 'granted' });
});

function response() {
  const { status } = cameraPermission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export const Camera = {
  getCameraPermissionsAsync: async () => response(),
  async requestCameraPermissionsAsync() {
    if (cameraPermission.status === 'undetermined') cameraPermission.status = cameraPermission.answer;
    return response();
  },
};
