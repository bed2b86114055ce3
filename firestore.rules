rules_version = '2';

// domain/src/access states the same policy for the server and the screens, and tests/rules checks
// that the two agree. Whatever has no `allow` here is refused, so only the server writes it.
service cloud.firestore {
  match /databases/{database}/documents {

    // Members

    function getDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Null once access has ended. Reading a field of null, or of an absent document, is an error,
    // and an error refuses the request.
    function getCurrentMember(companyId, userId) {
      let member = getDocument('memberships', companyId + '_' + userId);
      return member.access_ends_at == null || request.time < member.access_ends_at ? member : null;
    }

    function getReader() {
      return getCurrentMember(resource.data.company_id, request.auth.uid);
    }

    function getWriter() {
      return getCurrentMember(request.resource.data.company_id, request.auth.uid);
    }

    function isCompanyAdmin(member) {
      return member.role == 'company_admin';
    }

    function isAdmin(member) {
      return member.role in ['company_admin', 'site_admin'];
    }

    function isStaff(member) {
      return member.role != 'guest';
    }

    function canReadSite(member, scope) {
      return isCompanyAdmin(member) || scope.site_id in member.permissions.site_ids;
    }

    function canManageSite(member, scope) {
      return isAdmin(member) && canReadSite(member, scope);
    }

    function canReadDrawing(member, scope) {
      return member.role == 'operative'
        ? scope.drawing_id in member.drawing_ids
        : canReadSite(member, scope);
    }

    function canEditPins(member, scope) {
      return (isAdmin(member) || (isStaff(member) && member.permissions.can_edit_pins))
        && canReadDrawing(member, scope);
    }

    // Reads

    // The sync queue reads a refused write back to learn whether an earlier attempt committed.
    function isAbsentOrOwn(ownerField) {
      return request.auth != null
        && (resource == null || resource.data[ownerField] == request.auth.uid);
    }

    function canReadOwn(member, ownerField) {
      return isStaff(member) && resource.data[ownerField] == request.auth.uid;
    }

    function canReadThread(member) {
      return canReadDrawing(member, resource.data)
        || (resource.data.drawing_id == null && canReadSite(member, resource.data));
    }

    // Writes

    function isText(value, minSize, maxSize) {
      return value is string && value.size() >= minSize && value.size() <= maxSize;
    }

    function isOptionalText(value, maxSize) {
      return value == null || isText(value, 0, maxSize);
    }

    function isOptionalTimestamp(value) {
      return value == null || value is timestamp;
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isOptionalInRange(value, minimum, maximum) {
      return value == null || isInRange(value, minimum, maximum);
    }

    function isSubscriptionActive(data) {
      return getDocument('companies', data.company_id).subscription_status == 'active';
    }

    function hasSameValues(data, parent, fields) {
      return data.diff(parent).unchangedKeys().hasAll(fields);
    }

    function hasSameScope(data, parent) {
      return hasSameValues(data, parent,
        ['company_id', 'site_id', 'building_id', 'floor_id', 'drawing_id']);
    }

    function isUnchanged(fields) {
      return resource != null && hasSameValues(request.resource.data, resource.data, fields);
    }

    // `fields` must be exactly the document's own, which refuses unknown and server-only ones.
    function isOwnerCreate(data, fields) {
      return data.keys().toSet() == fields.concat(
          ['company_id', 'created_by', 'created_at', 'received_at', 'updated_at', 'request_id']
        ).toSet()
        && data.created_by == request.auth.uid
        && data.created_at is timestamp
        && data.received_at == request.time
        && data.updated_at == request.time
        && isText(data.request_id, 1, 128);
    }

    // A replay repeats its `request_id`, and is refused so that it cannot undo a later change.
    function isOwnerUpdate(data, fields) {
      return resource.data.created_by == request.auth.uid
        && data.diff(resource.data).affectedKeys()
          .hasOnly(fields.concat(['updated_at', 'request_id']))
        && data.updated_at == request.time
        && data.request_id != resource.data.request_id
        && isText(data.request_id, 1, 128);
    }

    // Work created before the expiry may sync for 7 more days.
    function isWithinExpiry(data, drawing) {
      return request.time < drawing.expires_at
        || (data.created_at < drawing.expires_at
          && request.time < drawing.expires_at + duration.value(7, 'd'));
    }

    // Archiving is not checked: it must not refuse work that was done offline before it.
    function canWriteOnDrawing(member, data) {
      let drawing = getDocument('drawings', data.drawing_id);
      return canEditPins(member, data)
        && isSubscriptionActive(data)
        && hasSameScope(data, drawing)
        && isWithinExpiry(data, drawing);
    }

    function canLinkToSite(member, data) {
      return canReadSite(member, data)
        && getDocument('sites', data.site_id).company_id == data.company_id;
    }

    function canLinkToSiteOrPin(member, data) {
      return data.pin_id == null
        ? data.drawing_id == null && canLinkToSite(member, data)
        : canReadDrawing(member, data) && hasSameValues(
          data, getDocument('pins', data.pin_id), ['company_id', 'site_id', 'drawing_id']);
    }

    function getHistoryAfterWrite(historyId) {
      return getAfter(/databases/$(database)/documents/histories/$(historyId)).data;
    }

    // Only a history that this batch creates has the request's time, so the history's own rule has
    // checked the writer's access. A batch may read 20 documents, and this reads one for all parts.
    function isPartOfNewHistory(data, history) {
      return history.received_at == request.time
        && hasSameScope(data, history)
        && hasSameValues(data, history, ['pin_id', 'created_by']);
    }

    // Written only by the server

    match /companies/{companyId} {
      allow get: if getCurrentMember(companyId, request.auth.uid) != null;
    }

    match /companyCredits/{companyId} {
      allow read: if isAdmin(getReader());
    }

    match /creditLedger/{entryId} {
      allow read: if isAdmin(getReader());
    }

    match /memberships/{membershipId} {
      allow get: if resource == null && membershipId.matches('.+_' + request.auth.uid);
      allow read: if resource.data.user_id == request.auth.uid || isAdmin(getReader());
    }

    match /invitations/{invitationId} {
      allow read: if isCompanyAdmin(getReader());
    }

    match /sites/{siteId} {
      allow read: if canReadSite(getReader(), resource.data);
    }

    match /buildings/{buildingId} {
      allow read: if canReadSite(getReader(), resource.data);
    }

    match /floors/{floorId} {
      allow read: if canReadSite(getReader(), resource.data);
    }

    match /drawings/{drawingId} {
      allow read: if canReadDrawing(getReader(), resource.data);
    }

    match /drawingAccess/{grantId} {
      allow read: if canManageSite(getReader(), resource.data);
    }

    match /pinSummaries/{summaryId} {
      allow read: if canReadDrawing(getReader(), resource.data);
    }

    match /templates/{templateId} {
      allow read: if getReader() != null;
    }

    match /rates/{rateId} {
      allow read: if isStaff(getReader());
    }

    match /tags/{tagId} {
      // An unknown code has no document, so its company comes from the id: {company_id}_{hash}.
      allow get: if resource == null
        && getCurrentMember(tagId.replace('_[^_]+$', ''), request.auth.uid) != null;
      allow read: if canReadDrawing(getReader(), resource.data);
    }

    match /documents/{documentId} {
      function canReadLibrary(member) {
        return (isAdmin(member) || member.permissions.can_view_docs)
          && (canReadSite(member, resource.data) || resource.data.site_id == null);
      }

      allow read: if canReadLibrary(getReader());
    }

    match /threads/{threadId} {
      // A thread has no document until its first message.
      allow get: if request.auth != null && resource == null;
      allow read: if canReadThread(getReader());
    }

    match /notifications/{notificationId} {
      allow read: if resource.data.user_id == getReader().user_id;
    }

    match /tenders/{tenderId} {
      allow read: if request.auth != null;
    }

    match /auditEvents/{eventId} {
      function canReadEvent(member) {
        return canReadDrawing(member, resource.data)
          && (isAdmin(member) || resource.data.is_pin_event == true);
      }

      allow read: if canReadEvent(getReader());
    }

    // Written by their owner

    match /pins/{pinId} {
      function isValidPin(data) {
        return isOwnerCreate(data, ['site_id', 'building_id', 'floor_id', 'drawing_id', 'x', 'y',
            'asset_ref', 'description', 'discipline', 'template_id', 'template_family_id',
            'status', 'next_due', 'archived'])
          && isInRange(data.x, 0, 1)
          && isInRange(data.y, 0, 1)
          && isText(data.asset_ref, 1, 60)
          && isText(data.description, 0, 200)
          && data.status == 'not_inspected'
          && data.next_due == null
          && data.archived == false
          && hasSameValues(data, getDocument('templates', data.template_id),
            ['company_id', 'template_family_id', 'discipline']);
      }

      allow get: if isAbsentOrOwn('created_by');
      allow read: if canReadDrawing(getReader(), resource.data);
      allow create: if canWriteOnDrawing(getWriter(), request.resource.data)
        && isValidPin(request.resource.data);
    }

    match /histories/{historyId} {
      function isValidHistory(data) {
        return isOwnerCreate(data, ['site_id', 'building_id', 'floor_id', 'drawing_id', 'pin_id',
            'client_uuid', 'template_id', 'template_version', 'template_name', 'answers',
            'outcome', 'outcome_reason', 'used_all_checks_pass', 'media_ids', 'supersedes_id',
            'correction_reason', 'state'])
          && data.client_uuid == historyId
          && data.state == 'submitted'
          && data.answers is map
          && data.answers.size() <= 500
          && data.outcome in ['pass', 'fail', 'remedial', 'no_access']
          && isOptionalText(data.outcome_reason, 2000)
          && data.used_all_checks_pass is bool
          && data.media_ids is list
          && data.media_ids.size() <= 20;
      }

      function matchesTemplate(data, template) {
        return data.company_id == template.company_id
          && data.template_version == template.version
          && data.template_name == template.name;
      }

      function canCorrect(member, data, original) {
        return original.pin_id == data.pin_id
          && (original.created_by == request.auth.uid || isAdmin(member))
          && isText(data.correction_reason, 1, 2000);
      }

      function canSubmit(member, data) {
        return canWriteOnDrawing(member, data)
          && isValidHistory(data)
          && hasSameScope(data, getDocument('pins', data.pin_id))
          && matchesTemplate(data, getDocument('templates', data.template_id))
          && (data.supersedes_id == null
            ? data.correction_reason == null
            : canCorrect(member, data, getDocument('histories', data.supersedes_id)));
      }

      allow get: if isAbsentOrOwn('created_by');
      allow read: if canReadDrawing(getReader(), resource.data);
      allow create: if canSubmit(getWriter(), request.resource.data);
    }

    match /historyPrices/{historyId} {
      function canReadPrice(member) {
        return canManageSite(member, resource.data) || canReadOwn(member, 'created_by');
      }

      function isValidPrice(data) {
        return isOwnerCreate(data,
            ['site_id', 'building_id', 'floor_id', 'drawing_id', 'pin_id', 'rate_lines'])
          && data.rate_lines is list
          && isInRange(data.rate_lines.size(), 1, 200);
      }

      allow get: if isAbsentOrOwn('created_by');
      allow read: if canReadPrice(getReader());
      allow create: if isValidPrice(request.resource.data)
        && isPartOfNewHistory(request.resource.data, getHistoryAfterWrite(historyId));
    }

    match /media/{mediaId} {
      function hasDerivedPath(data) {
        let stem = data.company_id + '/media/' + mediaId + '/original.';
        return (data.kind == 'photo' && data.storage_path == stem + 'jpg')
          || (data.kind == 'video' && data.storage_path in [stem + 'mp4', stem + 'mov']);
      }

      function isValidMedia(data) {
        return isOwnerCreate(data, ['site_id', 'building_id', 'floor_id', 'drawing_id', 'pin_id',
            'history_id', 'kind', 'field_key', 'storage_path', 'width_px', 'height_px',
            'size_bytes', 'duration_s', 'captured_at', 'source', 'markup', 'upload_state'])
          && hasDerivedPath(data)
          && isOptionalText(data.field_key, 128)
          && isOptionalInRange(data.width_px, 0, 100000)
          && isOptionalInRange(data.height_px, 0, 100000)
          && data.size_bytes is int
          // A recorder that stops at 60 s overruns by a few frames.
          && isOptionalInRange(data.duration_s, 0, 61)
          && isOptionalTimestamp(data.captured_at)
          && data.source in ['camera', 'gallery']
          && data.markup is list
          && data.markup.size() <= 200
          && data.upload_state == 'pending';
      }

      function isListedMedia(data, history) {
        return mediaId in history.media_ids && isPartOfNewHistory(data, history);
      }

      // "uploaded" is final, since any other state would hide the evidence.
      function isValidUploadUpdate(data) {
        return isOwnerUpdate(data, ['upload_state'])
          && (data.upload_state == 'uploaded'
            || (data.upload_state in ['pending', 'failed']
              && resource.data.upload_state != 'uploaded'));
      }

      allow get: if isAbsentOrOwn('created_by');
      allow read: if canReadDrawing(getReader(), resource.data);
      allow create: if isValidMedia(request.resource.data) && isListedMedia(
        request.resource.data, getHistoryAfterWrite(request.resource.data.history_id));
      allow update: if isValidUploadUpdate(request.resource.data)
        && canEditPins(getWriter(), resource.data)
        && isSubscriptionActive(resource.data);
    }

    match /messages/{messageId} {
      function isValidMessage(data) {
        return isOwnerCreate(data,
            ['site_id', 'drawing_id', 'pin_id', 'thread_id', 'body', 'attachment_path'])
          && data.thread_id == (data.pin_id == null ? 'site_' + data.site_id : 'pin_' + data.pin_id)
          && isText(data.body, data.attachment_path == null ? 1 : 0, 5000)
          && data.attachment_path in
            [null, data.company_id + '/messages/' + messageId + '/attachment.jpg'];
      }

      allow get: if isAbsentOrOwn('created_by');
      allow read: if canReadThread(getReader());
      allow create: if canLinkToSiteOrPin(getWriter(), request.resource.data)
        && isSubscriptionActive(request.resource.data)
        && isValidMessage(request.resource.data);
    }

    match /tasks/{taskId} {
      function getTaskFields() {
        return ['site_id', 'drawing_id', 'pin_id', 'title', 'note', 'assignee_id', 'due_at',
          'remind_at', 'state', 'completed_at'];
      }

      function canReadTask(member) {
        return canManageSite(member, resource.data)
          || canReadOwn(member, 'created_by')
          || canReadOwn(member, 'assignee_id');
      }

      function isValidTask(data) {
        return isText(data.title, 1, 200)
          && isOptionalText(data.note, 2000)
          && data.due_at is timestamp
          && isOptionalTimestamp(data.remind_at)
          && ((data.state == 'open' && data.completed_at == null)
            || (data.state == 'done' && data.completed_at is timestamp));
      }

      function canAssign(member, data) {
        return data.assignee_id == request.auth.uid
          || isUnchanged(['assignee_id'])
          || (isAdmin(member) && isStaff(getCurrentMember(data.company_id, data.assignee_id)));
      }

      function canLinkTask(member, data) {
        return [data.site_id, data.drawing_id, data.pin_id] == [null, null, null]
          || isUnchanged(['site_id', 'drawing_id', 'pin_id'])
          || canLinkToSiteOrPin(member, data);
      }

      function canWriteTask(member, data) {
        return isStaff(member)
          && isSubscriptionActive(data)
          && isValidTask(data)
          && canAssign(member, data)
          && canLinkTask(member, data);
      }

      allow get: if isAbsentOrOwn('created_by');
      allow read: if canReadTask(getReader());
      allow create: if isOwnerCreate(request.resource.data, getTaskFields())
        && canWriteTask(getWriter(), request.resource.data);
      allow update: if isOwnerUpdate(request.resource.data, getTaskFields())
        && canWriteTask(getWriter(), request.resource.data);
    }

    match /timesheets/{entryId} {
      function getEntryFields() {
        return ['site_id', 'user_id', 'start_at', 'end_at', 'break_min', 'break_started_at', 'note',
          'archived', 'overtime_min', 'travel_min'];
      }

      function canReadEntry(member) {
        return canManageSite(member, resource.data) || canReadOwn(member, 'user_id');
      }

      function isMinuteCount(value) {
        return value is int && value >= 0;
      }

      function isValidEntry(data) {
        return data.user_id == request.auth.uid
          && data.start_at is timestamp
          && (data.end_at == null || (data.end_at is timestamp && data.end_at >= data.start_at))
          && isMinuteCount(data.break_min)
          && isOptionalTimestamp(data.break_started_at)
          && isOptionalText(data.note, 2000)
          && data.archived is bool
          && isMinuteCount(data.overtime_min)
          && isMinuteCount(data.travel_min);
      }

      function canWriteExtendedFields(data) {
        return (data.overtime_min == 0 && data.travel_min == 0)
          || isUnchanged(['overtime_min', 'travel_min'])
          || getDocument('companies', data.company_id).extended_timesheets;
      }

      // An unchanged site is not checked, so a member who has lost it can still clock out.
      function canWriteEntry(member, data) {
        return isStaff(member)
          && isSubscriptionActive(data)
          && isValidEntry(data)
          && canWriteExtendedFields(data)
          && (isUnchanged(['site_id']) || canLinkToSite(member, data));
      }

      allow get: if isAbsentOrOwn('created_by');
      allow read: if canReadEntry(getReader());
      allow create: if isOwnerCreate(request.resource.data, getEntryFields())
        && canWriteEntry(getWriter(), request.resource.data);
      allow update: if isOwnerUpdate(request.resource.data, getEntryFields())
        && resource.data.get('approved_at', null) == null
        && canWriteEntry(getWriter(), request.resource.data);
    }

    match /threadReads/{readId} {
      function isValidThreadRead(data) {
        return data.keys().hasOnly(['company_id', 'user_id', 'thread_id', 'read_count', 'read_at',
            'request_id', 'updated_at'])
          && readId == data.company_id + '_' + request.auth.uid + '_' + data.thread_id
          && data.user_id == request.auth.uid
          && isText(data.thread_id, 1, 140)
          && data.read_count is int
          && data.read_at is timestamp
          && data.updated_at == request.time
          && isText(data.request_id, 1, 128);
      }

      allow get: if isAbsentOrOwn('user_id');
      allow read: if resource.data.user_id == getReader().user_id;
      // Reading a thread is allowed while the subscription has lapsed, and so is noting it.
      allow create, update: if getWriter() != null && isValidThreadRead(request.resource.data);
    }

    match /users/{userId} {
      function isValidProfile(data, changedFields) {
        return changedFields
            .hasOnly(['email', 'display_name', 'preferences', 'request_id', 'updated_at'])
          && (!('email' in changedFields) || data.email == request.auth.token.email)
          && isText(data.get('display_name', ''), 0, 100)
          && data.get('preferences', {}) is map
          && data.get('preferences', {}).size() <= 50
          && isText(data.get('request_id', ''), 0, 128)
          && data.updated_at == request.time;
      }

      allow get: if request.auth.uid == userId;
      allow create, update: if request.auth.uid == userId && isValidProfile(request.resource.data,
        request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys());
    }
  }
}
