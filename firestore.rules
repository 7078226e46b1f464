rules_version = '2';

// A path without a rule is server-only. Clients write only the harmless fields named here, on their own documents.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the sign-in functions issue custom tokens, so a session from any other provider is denied.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    // An ID token outlives a suspension or deletion by up to an hour, so the status is read from the user document.
    function hasStatus(statuses) {
      return isSignedIn() && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.status in statuses;
    }

    function isActive() {
      return hasStatus(['active']);
    }

    function isOwner(userId) {
      return isActive() && request.auth.uid == userId;
    }

    function isOwnerOrOnboarding(userId) {
      return hasStatus(['onboarding', 'active']) && request.auth.uid == userId;
    }

    // The record ends a revoked role at once; the claim stays in an ID token for up to an hour.
    function isModerator() {
      return hasStatus(['onboarding', 'active'])
        && request.auth.token.get('moderator', false) == true
        && exists(/databases/$(database)/documents/moderators/$(request.auth.uid));
    }

    // A record names the reporter, or the chat that the report came from, so a moderator reads none about themselves.
    function isModeratorOf(record) {
      return isModerator() && record.authorId != request.auth.uid;
    }

    function isInOpenChat(chat) {
      return isActive() && chat.state == 'open' && request.auth.uid in [chat.userA, chat.userB];
    }

    // The limit is MAX_QUERY_LIMIT. Firestore also bills the documents that an offset skips.
    function isWithinReadLimit() {
      return request.method == 'get' || (request.query.limit <= 200 && request.query.get('offset', 0) in [0, null]);
    }

    function isValidPreferences(preferences) {
      return preferences.keys().hasOnly([
          'formatVersion', 'locale', 'notifySparkReceived', 'notifySparkAccepted', 'notifyMessage',
          'notifyMomentReply', 'notifyNearby'
        ])
        && preferences.get('formatVersion', 1) == 1
        && preferences.get('locale', 'en') in ['en', 'de']
        && preferences.get('notifySparkReceived', true) is bool
        && preferences.get('notifySparkAccepted', true) is bool
        && preferences.get('notifyMessage', true) is bool
        && preferences.get('notifyMomentReply', true) is bool
        && preferences.get('notifyNearby', null) in [true, false, null];
    }

    match /users/{userId} {
      // Readable in every status, which is how the app learns of a suspension.
      allow get: if isSignedIn() && request.auth.uid == userId;

      match /preferences/app {
        allow get: if isOwnerOrOnboarding(userId);
        allow create, update: if isOwnerOrOnboarding(userId) && isValidPreferences(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isWithinReadLimit() && isOwner(userId);
        allow update: if isOwner(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['seen'])
          && request.resource.data.seen == true;
      }

      match /chatSummaries/{chatId} {
        allow read: if isWithinReadLimit() && isOwner(userId);
      }
    }

    match /profiles/{userId} {
      allow get: if isOwnerOrOnboarding(userId);
    }

    match /wallets/{userId} {
      allow get: if isOwnerOrOnboarding(userId);
    }

    match /verifications/{userId} {
      allow get: if isOwner(userId);
    }

    match /pulseFeeds/{userId} {
      allow get: if isOwner(userId);
    }

    match /purchases/{purchaseId} {
      allow read: if isWithinReadLimit() && isOwner(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow read: if isWithinReadLimit() && isOwner(resource.data.blockerId);
    }

    match /moderators/{userId} {
      allow get: if isOwnerOrOnboarding(userId);
    }

    match /reports/{reportId} {
      allow read: if isWithinReadLimit() && isModeratorOf(resource.data);
    }

    match /pendingContent/{targetKey} {
      allow read: if isWithinReadLimit() && isModeratorOf(resource.data);
    }

    match /hiddenContent/{targetKey} {
      allow read: if isWithinReadLimit() && isModeratorOf(resource.data);
    }

    match /evidenceHolds/{userId} {
      allow read: if isWithinReadLimit() && isModeratorOf(resource.data);
    }

    match /heldContent/{copyId} {
      allow read: if isWithinReadLimit() && isModeratorOf(resource.data);
    }

    match /auditLog/{entryId} {
      allow read: if isWithinReadLimit() && isModeratorOf(resource.data);
    }

    match /sparks/{sparkId} {
      allow read: if isWithinReadLimit() && isActive() && request.auth.uid in resource.data.readerIds;
    }

    match /chats/{chatId} {
      allow get: if isInOpenChat(resource.data);

      match /messages/{messageId} {
        allow read: if isWithinReadLimit() && isInOpenChat(get(/databases/$(database)/documents/chats/$(chatId)).data);
      }
    }
  }
}
