export * from './attendanceApi';
export * from './attendanceRules';
export * from './attendanceSchemas';
export * from './registerRights';
export * from './teachingSchool';
export * from './teachingSchoolRules';
