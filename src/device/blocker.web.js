// A page cannot block other apps or sites.
export const system = null;

export const getPermission = async () => 'unavailable';

export const onPermissionChange = () => () => {};

export const setTimetable = async () => {};
