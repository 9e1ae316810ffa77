export async function loadRecordings() {}

export async function recoverRecordings() {}
