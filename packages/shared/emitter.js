import EventEmitter from 'eventemitter3';

/** An emitter whose `on` returns the function that ends the subscription. */
export const createEmitter = () => {
  const emitter = new EventEmitter();
  return {
    emit: (event, payload) => emitter.emit(event, payload),
    on: (event, listener) => {
      emitter.on(event, listener);
      return () => {
        emitter.off(event, listener);
      };
    }
  };
};
