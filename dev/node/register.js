// Lets Node scripts and benchmarks import the app's modules, compiled as they are for the phone.
require('@babel/register')({ cwd: require('node:path').resolve(__dirname, '../..') });
