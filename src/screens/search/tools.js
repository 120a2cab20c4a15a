import { SearchTool } from './SearchTool.js';

export const searchTools = { search: SearchTool };
