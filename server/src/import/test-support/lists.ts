export * from '../../testing/lists';
