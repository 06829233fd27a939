import {getEnv} from 'mobx-state-tree';
import {useStore} from './use_store';

export const useServices = () => getEnv(useStore()).services;
