export function checkAgainstOpenApi(_method, _path, _response) {}
