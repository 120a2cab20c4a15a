import { NavigateTool } from './NavigateTool.js';

export const routeTools = { navigate: NavigateTool };
