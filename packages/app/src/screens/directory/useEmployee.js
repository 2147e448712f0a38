import { useDirectory } from '../../store/directory';

/** The DirectoryEmployee with this id, if the directory has them. */
export const useEmployee = id => useDirectory(state => state.find(id));
