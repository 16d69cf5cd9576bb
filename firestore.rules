rules_version = '2';

// Only the functions write, through the Admin SDK. What is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /cloudRequests/{id} {
      allow read: if isOwner(resource.data.userId);
    }
  }
}
