export * from '../../testing/upload';
