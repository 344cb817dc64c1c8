import {createContext, useContext} from 'react';

/** What the entry point hands to the app; docs/interfaces.md is the contract. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
