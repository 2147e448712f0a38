export const wireDoNotDisturb = (session, { adapters, preferences }) => {
  session.onClose(
    preferences.subscribe(
      state => state.doNotDisturb,
      isOn => adapters.callEngine.setDoNotDisturb(isOn),
      { fireImmediately: true }
    )
  );
};
