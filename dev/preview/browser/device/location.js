const POSITION_OPTIONS = { timeout: 15_000, maximumAge: 10_000 };

export const location = {
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted';
  },

  getCurrentPosition() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        POSITION_OPTIONS,
      );
    });
  },
};
